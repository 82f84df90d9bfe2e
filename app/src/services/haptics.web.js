// Browsers block vibration that does not follow a tap, and confirmations come after a request.
export async function confirmWithHaptics() {}
