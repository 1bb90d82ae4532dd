import { Platform, type Role } from 'react-native';

/** iOS has no accessibility trait for a tab. */
export const TAB_ROLE: Role = Platform.OS === 'ios' ? 'button' : 'tab';
