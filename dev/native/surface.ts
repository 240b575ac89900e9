/** What crosses between TypeScript and native code, one line an export, alike in all three languages. */
export type Surface = string[];

export const moduleLine = (name: string) => `module ${name}`;

export const constantLine = (name: string, value: string) => `constant ${name} = ${value}`;

export const functionLine = (name: string, parameters: string[], isAsync: boolean) =>
  `${isAsync ? 'async ' : ''}function ${name}(${parameters.join(', ')})`;

export const recordLine = (name: string, fields: string[]) =>
  `record ${name} { ${fields.toSorted().join(', ')} }`;

/** A parameter or field. */
export const slot = (name: string, isNullable: boolean) => (isNullable ? `${name}?` : name);
