import type { Page } from '@playwright/test';

/** Answers to the demo's "Allergen awareness" quiz. */
export const CORRECT_ANSWER_INDEXES = [1, 0, 2];
export const WRONG_ANSWER_INDEXES = [1, 1, 1];

export async function answerQuiz(
  page: Page,
  answerIndexes: number[],
): Promise<void> {
  for (const answerIndex of answerIndexes) {
    await page
      .getByRole('radiogroup')
      .getByRole('radio')
      .nth(answerIndex)
      .click();
    await page.getByRole('button', { name: /^(Next|Submit answers)$/ }).click();
  }
}
