import '../../global.css';

export { AppShell as default, ShellCrash as ErrorBoundary } from '~/view/shell';

// A screen opened by a link or a reload still has the tabs under it to go back to.
export const unstable_settings = { anchor: '(tabs)' };
