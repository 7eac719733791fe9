import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout } from '@/theme/layout';
import { SIZE } from '@/theme/metrics';
import { Icon } from '../base/Icon';
import { Summary } from '../base/Summary';
import { Touch } from '../base/Touch';
import { Sheet } from '../overlays/Sheet';

export interface Choice<Id = string> {
  id: Id;
  name: string;
  detail?: string;
}

interface ChoiceSheetProps<Id> {
  title: string;
  /** The name of the first row, which chooses nothing. */
  anyName: string;
  choices: Choice<Id>[];
  chosenId: Id | undefined;
  onChoose: (choice: Choice<Id | undefined>) => void;
  onClose: () => void;
  above?: ReactNode;
  below?: ReactNode;
}

export function ChoiceSheet<Id extends string>(props: ChoiceSheetProps<Id>): ReactNode {
  const { title, anyName, choices, chosenId, onChoose, onClose, above, below } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      {above}
      <FlatList<Choice<Id | undefined>>
        role="radiogroup"
        aria-label={title}
        data={[{ id: undefined, name: anyName }, ...choices]}
        keyExtractor={({ id }) => id ?? ''}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={15}
        renderItem={({ item }) => {
          const chosen = item.id === chosenId;
          return (
            <Touch
              role="radio"
              label={[item.name, item.detail].filter(Boolean).join(', ')}
              aria-checked={chosen}
              onPress={() => onChoose(item)}
              style={[layout.row, styles.choice]}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                size={24}
                ink={chosen ? 'accent' : 'quiet'}
              />
              <Summary title={item.name} detail={item.detail} />
            </Touch>
          );
        }}
      />
      {below}
    </Sheet>
  );
}

const styles = StyleSheet.create({ choice: { minHeight: SIZE.field, paddingVertical: 6 } });
