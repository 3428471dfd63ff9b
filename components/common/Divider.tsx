import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BORDER_WIDTH } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

export function Divider(): ReactElement {
  return <View style={useStyles().divider} />;
}

const useStyles = createThemedStyles((theme) => ({
  divider: { height: BORDER_WIDTH, backgroundColor: theme.divider },
}));
