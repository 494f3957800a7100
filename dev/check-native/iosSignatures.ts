// Lists method signatures in the form `addImage:(double) pngBase64:(NSString *) ...`.

const OBJC_TYPES: Record<string, string> = {
  Double: 'double',
  Bool: 'BOOL',
  String: 'NSString *',
};

function toObjcType(swiftType: string): string {
  return swiftType.startsWith('[')
    ? 'NSArray *'
    : (OBJC_TYPES[swiftType] ?? swiftType);
}

/** Omits methods without parameters and notification handlers, which no spec declares. */
export function listObjcSignatures(source: string): string[] {
  return Array.from(
    source.matchAll(/^- \(void\)(\w+:[^;{]+)/gm),
    ([, declaration]) => (declaration.match(/\w+:\([^)]+\)/g) ?? []).join(' '),
  ).filter(signature => !signature.includes('NSNotification'));
}

/** The selector of an @objc method starts with its name, followed by the labels after the first. */
export function listSwiftSignatures(source: string): string[] {
  return Array.from(
    source.matchAll(/^ *@objc public func (\w+)\(\s*_ \w+(:[^)]*)\)/gm),
    ([, methodName, parameterList]) =>
      Array.from(
        `${methodName}${parameterList}`.matchAll(
          /(\w+)(?: \w+)?: (?:@escaping )?([^,\s]+)/g,
        ),
        ([, label, type]) => `${label}:(${toObjcType(type)})`,
      ).join(' '),
  );
}
