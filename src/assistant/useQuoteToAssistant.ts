type CodeQuote = { path: string; startLine: number; endLine: number; text: string };

/** Returns a function that opens the steward with `quote` in its composer. */
export function useQuoteToAssistant(_projectId: string): (quote: CodeQuote) => void {
  return () => {};
}
