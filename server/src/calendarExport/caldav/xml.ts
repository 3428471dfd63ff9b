import { XMLBuilder, XMLParser } from 'fast-xml-parser';
import { z } from 'zod';
import { ValidationError } from '../../http/errors.ts';

const NAMESPACES = { d: 'DAV:', c: 'urn:ietf:params:xml:ns:caldav', cs: 'http://calendarserver.org/ns/' };
const PREFIXES_BY_NAMESPACE = new Map(Object.entries(NAMESPACES).map(([prefix, namespace]) => [namespace, prefix]));
const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';

/** An element of a request. */
export interface XmlElement {
  /** With our prefix if the namespace is in NAMESPACES, whichever prefix the client chose, and otherwise with none. */
  name: string;
  namespace: string;
  attributes: Record<string, string>;
  children: XmlElement[];
  text: string;
}

/** The content of a response element: text, or children by name. A name that starts with @ is an attribute. */
export type XmlContent = string | { [name: string]: XmlContent | XmlContent[] };

const nodesSchema = z.array(
  z.looseObject({ [ATTRIBUTES_KEY]: z.record(z.string(), z.string()).default({}), [TEXT_KEY]: z.string().default('') }),
);

// No request of this protocol needs entities, and leaving them alone rules out expansion attacks.
const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  processEntities: false,
});
const builder = new XMLBuilder({ ignoreAttributes: false, attributeNamePrefix: '@', suppressEmptyNode: true });

/** fast-xml-parser does not resolve namespaces. `ancestorAttributes` starts with the innermost element's. */
function resolveElements(
  nodes: z.infer<typeof nodesSchema>,
  ancestorAttributes: Record<string, string>[],
): XmlElement[] {
  return nodes.flatMap(({ [ATTRIBUTES_KEY]: attributes, [TEXT_KEY]: _text, ...childNodesByTag }) =>
    Object.entries(childNodesByTag).map(([tag, value]) => {
      const [localName = '', clientPrefix] = tag.split(':').reverse();
      const declaration = clientPrefix ? `xmlns:${clientPrefix}` : 'xmlns';
      const scopes = [attributes, ...ancestorAttributes];
      const namespace = scopes.find((scope) => declaration in scope)?.[declaration] ?? '';
      const prefix = PREFIXES_BY_NAMESPACE.get(namespace);
      const childNodes = nodesSchema.parse(value);
      return {
        name: prefix ? `${prefix}:${localName}` : localName,
        namespace,
        attributes,
        children: resolveElements(childNodes, scopes),
        text: childNodes.map((node) => node[TEXT_KEY]).join(''),
      };
    }),
  );
}

/** Returns the root element, or undefined for an empty body. */
export function parseXml(body: string): XmlElement | undefined {
  if (body.trim() === '') {
    return undefined;
  }
  try {
    return resolveElements(nodesSchema.parse(parser.parse(body.trim(), true)), [])[0];
  } catch {
    throw new ValidationError('body is not well-formed XML');
  }
}

export function findChild(element: XmlElement | undefined, name: string): XmlElement | undefined {
  return element?.children.find((child) => child.name === name);
}

export function formatXmlElements(elementsByName: Exclude<XmlContent, string>): string {
  return builder.build(elementsByName);
}

/** `childrenXml` must come from `formatXmlElements`, which escapes text. */
export function formatXmlDocument(rootName: string, childrenXml: string): string {
  const declarations = Object.entries(NAMESPACES).map(([prefix, namespace]) => `xmlns:${prefix}="${namespace}"`);
  return `<?xml version="1.0" encoding="utf-8"?>\n<${rootName} ${declarations.join(' ')}>${childrenXml}</${rootName}>`;
}
