export { createTabOptions, renderTabBar, useTabScreenOptions } from './tabOptions';
export { useNavigationTheme } from './useNavigationTheme';
