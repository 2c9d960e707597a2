export const DISCARD_PROMPT = {
  cancelLabel: 'Keep editing',
  confirmLabel: 'Discard changes',
  message: 'What you changed here hasn’t been saved.',
  title: 'Discard changes?',
};
