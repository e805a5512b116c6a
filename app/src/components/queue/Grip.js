import { createContext, Fragment, useContext } from 'react';
import { View } from 'react-native';
import { Icon } from '../common';

// A list that can be dragged gives its `Handle`. A plain one gives `onPointerEnter`.
export const GripContext = createContext({});

// The part of a row of a ReorderList by which it is dragged.
export function Grip({ children }) {
  const { Handle = Fragment, onPointerEnter } = useContext(GripContext);
  return (
    <Handle>
      <View
        testID="grip"
        onPointerEnter={onPointerEnter}
        className="min-h-11 flex-row items-center web:cursor-grab web:touch-none">
        <Icon name="drag-indicator" />
        {children}
      </View>
    </Handle>
  );
}
