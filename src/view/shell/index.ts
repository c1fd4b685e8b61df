export { AppShell, ShellCrash } from './ui/AppShell';
export { TabScreens } from './ui/TabScreens';
