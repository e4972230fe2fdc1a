/** Whether the screen has lost its size. On a phone a covered screen keeps it. */
export function useCollapsed(): boolean {
  return false;
}
