import ts from 'typescript';
import { constantLine, functionLine, moduleLine, recordLine, slot, type Surface } from './surface';

function requiredModuleName(node: ts.Node): string | undefined {
  if (ts.isCallExpression(node) && node.expression.getText() === 'requireOptionalNativeModule') {
    return node.arguments.find(ts.isStringLiteral)?.text;
  }
  return ts.forEachChild(node, requiredModuleName);
}

/** A built-in such as Uint8Array is a value as well as an interface. */
const isRecord = (symbol: ts.Symbol) =>
  Boolean(symbol.flags & ts.SymbolFlags.Interface) && !symbol.valueDeclaration;

/** Reads an interface of native calls, and every record that its calls take or give. */
export function declaredSurface(file: string, interfaceName: string): Surface {
  const program = ts.createProgram([file], { strict: true, types: [] });
  const checker = program.getTypeChecker();
  const source = program.getSourceFile(file);
  const calls = source?.statements
    .filter(ts.isInterfaceDeclaration)
    .find(({ name }) => name.text === interfaceName);
  if (!source || !calls) throw new Error(`${file} does not declare ${interfaceName}`);

  const lines = new Set([moduleLine(requiredModuleName(source) ?? '')]);

  function addRecords(type: ts.Type) {
    const symbol = type.getSymbol();
    if (checker.isArrayType(type)) {
      checker.getTypeArguments(type as ts.TypeReference).forEach(addRecords);
    } else if (symbol && isRecord(symbol)) {
      lines.add(recordLine(symbol.name, type.getProperties().map(addSlot)));
    }
  }

  function addSlot(symbol: ts.Symbol): string {
    const type = checker.getTypeOfSymbol(symbol);
    addRecords(type.getNonNullableType());
    return slot(symbol.name, checker.isTypeAssignableTo(checker.getNullType(), type));
  }

  for (const member of checker.getTypeAtLocation(calls).getProperties()) {
    const type = checker.getTypeOfSymbol(member);
    const [signature] = type.getCallSignatures();
    if (signature) {
      const result = signature.getReturnType();
      const awaited = checker.getAwaitedType(result) ?? result;
      addRecords(awaited);
      lines.add(functionLine(member.name, signature.parameters.map(addSlot), awaited !== result));
    } else {
      lines.add(constantLine(member.name, checker.typeToString(type)));
    }
  }
  return [...lines].sort();
}
