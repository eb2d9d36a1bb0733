/** Resolves to null when a native call succeeds, and to `code` when Android refuses it that way. */
export async function refusalOf(call, code) {
  try {
    await call;
    return null;
  } catch (error) {
    if (error.code === code) return code;
    throw error;
  }
}
