// The entry point of the child process in `planParser.ts`.
import { serveParser } from '../parserProcess/serveParser.ts';
import { parsePlanPage } from './parsers/parsePlanPage.ts';
import type { PlanParserInput } from './planParser.ts';

serveParser(({ bytes, referenceDate }: PlanParserInput) => parsePlanPage(bytes, referenceDate));
