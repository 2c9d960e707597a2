import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Toggle } from '@/components/ui/Toggle';
import { ListSheet } from '@/features/imports/components/ListSheet';
import type { FirstFill, ImportDetail } from '@/services/api/generated';
import { formatDate, getLocalDate } from '@/utils/dates';
import { formatNumber } from '@/utils/numbers';

type FirstFillsSheetProps = { detail: ImportDetail; onClose: () => void; onSave: (keys: string[]) => void };

export function FirstFillsSheet({ detail: { answers, firstFills }, onClose, onSave }: FirstFillsSheetProps) {
  const [markedKeys, setMarkedKeys] = useState(answers.closingFillKeys);

  function renderRow({ executedAt, isBuy, key, qty, symbol }: FirstFill) {
    const date = formatDate(getLocalDate(executedAt, answers.timezone));
    return (
      <ListRow
        subtitle={`First fill: ${isBuy ? 'buy' : 'sell'} ${formatNumber(qty)} · ${date}`}
        title={symbol}
        trailing={
          <Toggle
            isOn={markedKeys.includes(key)}
            label={`${symbol} closed an earlier position`}
            onChange={(isOn) =>
              setMarkedKeys(isOn ? [...markedKeys, key] : markedKeys.filter((other) => other !== key))
            }
          />
        }
      />
    );
  }

  function saveMarks() {
    onClose();
    onSave(markedKeys);
  }

  return (
    <ListSheet
      footer={<Button label="Update preview" onPress={saveMarks} />}
      introduction="The file doesn’t say whether these fills opened a position. Switch on any that closed one you opened before the file starts."
      items={firstFills}
      onClose={onClose}
      renderRow={renderRow}
      title="Positions left open"
    />
  );
}
