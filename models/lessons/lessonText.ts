// Below the usual rate for prose, to allow for the figures and calculations.
const WORDS_PER_MINUTE = 150;

const STEP_PATTERN = /^(?:(.+): )?(.+ [=→] )(.+)$/;

export interface CalculationStep {
  title?: string;
  /** Ends with the last `=` or `→` and a space. */
  expression: string;
  result: string;
}

/** Counts the whitespace-separated tokens that contain a letter or digit, which excludes Markdown syntax. */
export function countWords(markdown: string): number {
  return markdown.split(/\s+/).filter((token) => /\w/.test(token)).length;
}

export function estimateReadingMinutes(markdown: string): number {
  return Math.ceil(countWords(markdown) / WORDS_PER_MINUTE);
}

/** Parses the content of a lesson's `~~~` fence. */
export function parseCalculationSteps(fenceContent: string): CalculationStep[] {
  return fenceContent
    .trim()
    .split('\n')
    .map((line) => {
      const [, title, expression, result] = STEP_PATTERN.exec(line) ?? [];
      if (expression === undefined || result === undefined)
        throw new SyntaxError(`line must end with "= result" or "→ result"; received "${line}"`);
      return { title, expression, result };
    });
}
