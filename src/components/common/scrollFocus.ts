import { Platform } from 'react-native';

/**
 * On web, a scrolling region is a tab stop so that the arrow keys can scroll it. On Android that
 * would make TalkBack read all its text as one item.
 */
export const SCROLL_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
