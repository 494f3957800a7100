/** Called once by the navigator, after the stored entitlement has loaded. */
export function useOwnershipSync(): void {}
