export { SideRailLayout } from './SideRailLayout';
export { TabBar } from './TabBar';
export { TabButton } from './TabButton';
export { createTabOptions, renderTabBar } from './tabOptions';
export { useNavigationTheme } from './useNavigationTheme';
