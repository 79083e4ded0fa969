/** Runs `main` against the project in GCLOUD_PROJECT. A failure prints its message and exits with 1. */
export async function runOperatorScript(main) {
  try {
    // Without it, firebase-admin would pick the project of whichever credentials it finds.
    if (!process.env.GCLOUD_PROJECT) {
      throw new Error(
        'GCLOUD_PROJECT is not set; expected a Firebase project id',
      );
    }
    await main();
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
