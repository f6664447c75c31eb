/** What was logged as a warning or an error. A test fails unless it takes out those that it expects. */
export const warnings: string[] = [];
