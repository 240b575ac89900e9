import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import kotlin from '@ast-grep/lang-kotlin';
import swift from '@ast-grep/lang-swift';
import { parse, registerDynamicLanguage, type SgNode } from '@ast-grep/napi';
import { constantLine, functionLine, moduleLine, recordLine, slot, type Surface } from './surface';

registerDynamicLanguage({ swift, kotlin });

/** What each grammar calls a closure's parameter and a record's field. */
const GRAMMARS = {
  swift: {
    extension: '.swift',
    parameters: 'lambda_function_type',
    parameter: 'lambda_parameter',
    field: 'property_declaration',
    nullable: 'optional_type',
  },
  kotlin: {
    extension: '.kt',
    parameters: 'lambda_parameters',
    parameter: 'variable_declaration',
    field: 'class_parameter',
    nullable: 'nullable_type',
  },
};

type Language = keyof typeof GRAMMARS;
type Grammar = (typeof GRAMMARS)[Language];

const first = (node: SgNode, kind: string) => node.find({ rule: { kind } });
const all = (node: SgNode, kind: string) => node.findAll({ rule: { kind } });
const child = (node: SgNode, kind: string) => node.children().find((candidate) => candidate.kind() === kind);

/** A missing token shows as an empty leaf, not as an ERROR node. */
const faultyNodes = (node: SgNode): SgNode[] =>
  node.kind() === 'ERROR' || (node.isLeaf() && node.text() === '')
    ? [node]
    : node.children().flatMap(faultyNodes);

const readSlot = (node: SgNode, grammar: Grammar) =>
  slot(first(node, 'simple_identifier')?.text() ?? '', first(node, grammar.nullable) !== null);

/** One statement of a module's definition, such as `AsyncFunction("name") { … }`. */
function readDefinition(statement: SgNode, grammar: Grammar): string {
  const [, component, name] = /^(\w+)\("(\w+)"\)/.exec(statement.text()) ?? [];
  if (component === 'Name') return moduleLine(name);

  const closure = first(statement, 'lambda_literal');
  if (!closure || !['Constant', 'Function', 'AsyncFunction'].includes(component)) return statement.text();
  if (component === 'Constant') return constantLine(name, child(closure, 'statements')?.text().trim() ?? '');

  const list = child(closure, grammar.parameters);
  const parameters = (list ? all(list, grammar.parameter) : [])
    // Expo supplies this one.
    .filter((parameter) => !parameter.text().endsWith(': Promise'))
    .map((parameter) => readSlot(parameter, grammar));
  return functionLine(name, parameters, component === 'AsyncFunction');
}

function readDefinitions(root: SgNode, grammar: Grammar): string[] {
  return all(root, 'function_declaration')
    .filter((declaration) => child(declaration, 'simple_identifier')?.text() === 'definition')
    .flatMap((definition) => first(definition, 'statements')?.children() ?? [])
    .filter((statement) => statement.kind() === 'call_expression')
    .map((statement) => readDefinition(statement, grammar));
}

function readRecords(root: SgNode, grammar: Grammar): string[] {
  return all(root, 'class_declaration').flatMap((declaration) => {
    const name = child(declaration, 'type_identifier')?.text();
    const fields = all(declaration, grammar.field)
      .filter((field) => field.text().startsWith('@Field'))
      .map((field) => readSlot(field, grammar));
    return name && fields.length > 0 ? [recordLine(name, fields)] : [];
  });
}

/** Parses every source file under a folder. This finds faults of syntax only, not of names or types. */
export function readNativeSources(
  folder: string,
  language: Language,
): { syntaxErrors: string[]; surface: Surface } {
  const grammar = GRAMMARS[language];
  const sources = readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(grammar.extension))
    .map((file) => ({ file, root: parse(language, readFileSync(path.join(folder, file), 'utf8')).root() }));

  return {
    syntaxErrors: sources.flatMap(({ file, root }) =>
      faultyNodes(root).map((node) => `${file}:${node.range().start.line + 1}`),
    ),
    surface: sources
      .flatMap(({ root }) => [...readDefinitions(root, grammar), ...readRecords(root, grammar)])
      .sort(),
  };
}
