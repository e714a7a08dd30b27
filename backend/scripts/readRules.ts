import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const RULES_PATH = path.join(__dirname, '../rules');

export function readRules(): string {
  const sections = readdirSync(RULES_PATH)
    .filter((fileName) => fileName.endsWith('.rules'))
    .map((fileName) => readFileSync(path.join(RULES_PATH, fileName), 'utf8'));
  return `rules_version = '2';\n\nservice cloud.firestore {\n  match /databases/{database}/documents {\n${sections.join('\n')}  }\n}\n`;
}
