// Each of these tabs has its own stack with the routes in this directory. A calculator therefore opens inside
// the tab that asked for it, and Back returns to the datasheet, lesson or design list.
export { ThemedStack as default } from '@/components/shell/ThemedStack';

export const unstable_settings = {
  calculate: { anchor: 'index' },
  learn: { anchor: 'learn/index' },
  library: { anchor: 'library/index' },
  saved: { anchor: 'saved' },
};
