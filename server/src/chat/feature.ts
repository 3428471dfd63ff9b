import type { Feature } from '../feature.ts';
import {
  chatHiddenUserCollection,
  chatMessageCollection,
  chatMuteCollection,
  chatReadStateCollection,
} from './collections.ts';
import { sendReportMailJob } from './reportMail.ts';
import { purgeChatReportsJob } from './reports.ts';
import { chatRoutes } from './routes.ts';
import { chatUserData } from './userData.ts';

export const chatFeature: Feature = {
  routes: chatRoutes,
  collections: [chatMessageCollection, chatReadStateCollection, chatHiddenUserCollection, chatMuteCollection],
  jobs: [sendReportMailJob, purgeChatReportsJob],
  userData: chatUserData,
};
