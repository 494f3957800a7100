/** Reports each signature that only one side has. `path` names the file that declares `actual`. */
export function compareSignatures(
  path: string,
  expected: readonly string[],
  actual: readonly string[],
): string[] {
  return [
    ...expected
      .filter(signature => !actual.includes(signature))
      .map(signature => `${path}: does not implement ${signature}`),
    ...actual
      .filter(signature => !expected.includes(signature))
      .map(signature => `${path}: the spec does not declare ${signature}`),
  ];
}
