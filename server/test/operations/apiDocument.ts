import { readFileSync } from 'node:fs';

interface JsonSchema {
  $ref?: string;
  format?: string;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

interface OperationObject {
  operationId: string;
  parameters?: { in: 'path' | 'query' | 'header'; name: string; schema: JsonSchema }[];
  requestBody?: { content: Record<string, { schema: JsonSchema }> };
}

export interface Operation extends OperationObject {
  method: (typeof METHODS)[number];
  path: string;
}

const METHODS = ['get', 'post', 'put', 'patch', 'delete'] as const;

const apiDocument = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url), 'utf8')) as {
  paths: Record<string, Record<string, OperationObject>>;
  components: { schemas: Record<string, JsonSchema> };
};

export const OPERATIONS: Operation[] = Object.entries(apiDocument.paths).flatMap(([path, pathItem]) =>
  METHODS.flatMap((method) => (pathItem[method] ? { ...pathItem[method], method, path } : [])),
);

function listUuidPaths(schema: JsonSchema | undefined, path: string): string[] {
  if (!schema) {
    return [];
  }
  if (schema.$ref) {
    return listUuidPaths(apiDocument.components.schemas[schema.$ref.replace('#/components/schemas/', '')], path);
  }
  return [
    ...(schema.format === 'uuid' ? [path] : []),
    ...listUuidPaths(schema.items, `${path}.0`),
    ...(schema.anyOf ?? []).flatMap((option) => listUuidPaths(option, path)),
    ...Object.entries(schema.properties ?? {}).flatMap(([name, field]) => listUuidPaths(field, `${path}.${name}`)),
  ];
}

/** Lists the request fields that hold an id, such as `params.userId` or `body.edits.0.subjectId`. */
export function listIdPaths({ parameters = [], requestBody }: Operation): string[] {
  const parameterPaths = parameters
    .filter((parameter) => parameter.in !== 'header')
    .flatMap(({ in: location, name, schema }) =>
      listUuidPaths(schema, `${location === 'path' ? 'params' : location}.${name}`),
    );
  return [...parameterPaths, ...listUuidPaths(requestBody?.content['application/json']?.schema, 'body')];
}
