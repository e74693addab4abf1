import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import type { ComponentProps, ReactElement } from 'react';

import { colors } from '../constants/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

/** Decorative: the control or text beside it carries the meaning for screen readers. */
export function Icon({ name, size = 24, color = colors.text }: IconProps): ReactElement {
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
