import { randomUUID } from 'node:crypto';
import { minutesInDay } from 'date-fns/constants';
import { sendChatMessage } from '../../src/chat/messages.ts';
import { markChatRead } from '../../src/chat/readStates.ts';
import { backdateContext, type DemoClass } from './demoClass.ts';
import { uploadDemoFile } from './demoFiles.ts';

const MINUTES_BETWEEN_MESSAGES = 2;
const UNREAD_MESSAGE_COUNT = 4;

type DemoMessage = [author: string, text: string, file?: 'board' | 'worksheet'];

const DEMO_CONVERSATIONS: { ageInDays: number; messages: DemoMessage[] }[] = [
  {
    ageInDays: 9,
    messages: [
      ['Lena', 'Ab jetzt stehen alle Hausaufgaben in Ranzen. Wer trägt mit ein?'],
      ['Mia', 'Ich mache Mathe und Physik'],
      ['Jonas', 'Dann nehme ich Bio'],
      ['Noah', 'Ich kümmere mich um die Termine'],
    ],
  },
  {
    ageInDays: 6,
    messages: [
      ['Amira', 'Hat jemand meine blaue Trinkflasche gesehen?'],
      ['Paul', 'Die stand noch im Musikraum. Ich habe sie zum Hausmeister gebracht.'],
      ['Amira', 'Danke!'],
    ],
  },
  {
    ageInDays: 3,
    messages: [
      ['Ben', 'Hat jemand das Tafelbild? Ich war zu langsam.'],
      ['Daria', 'Hier', 'board'],
      ['Sofia', 'Für Deutsch hilft das hier: https://de.wikipedia.org/wiki/Ballade'],
      ['Lena', 'Denkt an den Elternbrief zum Museum, ein paar Bestätigungen fehlen noch.'],
    ],
  },
  {
    ageInDays: 1,
    messages: [
      ['Elif', 'Wer hat das Blatt für Mathe? Ich war krank.'],
      ['Mia', 'Nur Nr. 3 bis 5', 'worksheet'],
      ['Lena', 'Steht auch bei den Hausaufgaben'],
    ],
  },
  {
    ageInDays: 0,
    messages: [
      ['Ben', 'Kommt Unit 2 auch im Vokabeltest dran?'],
      ['Noah', 'Ja, 2 und 3'],
      ['Ben', 'Oh nein'],
      ['Elif', 'Wer will nach der Schule zusammen die Ballade üben?'],
    ],
  },
];

export async function seedChat(demoClass: DemoClass): Promise<void> {
  const { classId } = demoClass;
  for (const { ageInDays, messages } of DEMO_CONVERSATIONS) {
    for (const [index, [author, text, file]] of messages.entries()) {
      const ageInMinutes = ageInDays * minutesInDay + (messages.length - index) * MINUTES_BETWEEN_MESSAGES;
      const context = backdateContext(demoClass.getUser(author), ageInMinutes);
      const upload = file && (await uploadDemoFile(context, classId, file));
      await sendChatMessage(context, { id: randomUUID(), classId, text, attachmentId: upload?.id });
    }
  }
  const messageCount = DEMO_CONVERSATIONS.flatMap(({ messages }) => messages).length;
  for (const reader of [demoClass.admin, demoClass.member]) {
    await markChatRead(reader, classId, messageCount - UNREAD_MESSAGE_COUNT);
  }
}
