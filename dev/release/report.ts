/** Prints one line for a claim. A failed one fails the command, after the rest have run. */
export function check(claim: string, verify: () => void): void {
  try {
    verify();
    console.log(`  ok      ${claim}`);
  } catch (error) {
    process.exitCode = 1;
    console.log(`  FAILED  ${claim}\n${error}`);
  }
}
