import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { pathToFileURL } from 'node:url';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';
import ts from 'typescript';

const SPECTACULAR_ARGUMENTS = ['--validate', '--fail-on-warn', '--file', 'openapi.yaml'];

execFileSync('poetry', ['run', 'python', 'manage.py', 'spectacular', ...SPECTACULAR_ARGUMENTS], {
  cwd: 'backend',
  stdio: 'inherit',
});

const nodes = await openapiTS(pathToFileURL('backend/openapi.yaml'), {
  // The app's reply schemas are built from these arrays.
  enumValues: true,
  // The default type of an uploaded file is `string`.
  transform: schema =>
    schema.format === 'binary' ? ts.factory.createTypeReferenceNode('Blob') : undefined,
  // OpenAPI's `readOnly` means "absent from requests", not immutable, so the modifier is dropped.
  transformProperty: property =>
    ts.factory.updatePropertySignature(
      property,
      undefined,
      property.name,
      property.questionToken,
      property.type,
    ),
});

writeFileSync('src/shared/api/schema.ts', COMMENT_HEADER + astToString(nodes));
