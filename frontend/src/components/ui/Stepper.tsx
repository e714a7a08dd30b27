import type { ReactElement, ReactNode } from 'react';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import type { TouchableProps } from './Touchable';

type StepAction = Pick<TouchableProps, 'label' | 'isDisabled' | 'onPress'>;

interface StepperProps {
  decrease: StepAction;
  increase: StepAction;
  /** Shows the value, between the two buttons. */
  children: ReactNode;
}

export function Stepper({ decrease, increase, children }: StepperProps): ReactElement {
  return (
    <Row gap="sm" justify="space-between">
      <IconButton icon="remove" variant="raised" haptic="light" {...decrease} />
      {children}
      <IconButton icon="add" variant="raised" haptic="light" {...increase} />
    </Row>
  );
}
