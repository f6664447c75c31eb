export interface Question<Answer extends string = string> {
  title: string;
  message: string;
  cancelLabel: string;
  /** One or two, since Android shows three buttons at most. */
  answers: { value: Answer; label: string; destructive?: boolean }[];
}
