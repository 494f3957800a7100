// Lists method signatures in the form `saveImage(path: String, promise: Promise)`.

const KOTLIN_TYPES: Record<string, string> = {
  double: 'Double',
  boolean: 'Boolean',
};

/** Declared by BaseJavaModule, not by a spec. */
const LIFECYCLE_SIGNATURES = ['initialize()', 'invalidate()'];

export function listJavaSignatures(source: string): string[] {
  return Array.from(
    source.matchAll(/abstract \w+ (\w+)\((.*)\);/g),
    ([, methodName, parameterList]) => {
      const parameters = Array.from(
        parameterList.matchAll(/(\w+) (\w+)/g),
        ([, type, name]) => `${name}: ${KOTLIN_TYPES[type] ?? type}`,
      );
      return `${methodName}(${parameters.join(', ')})`;
    },
  );
}

export function listKotlinSignatures(source: string): string[] {
  return Array.from(
    source.matchAll(/^ *override fun (\w+)\(([^)]*)\)/gm),
    ([, methodName, parameterList]) => {
      const parameters = parameterList.match(/\w+: [^,\s]+/g) ?? [];
      return `${methodName}(${parameters.join(', ')})`;
    },
  ).filter(signature => !LIFECYCLE_SIGNATURES.includes(signature));
}
