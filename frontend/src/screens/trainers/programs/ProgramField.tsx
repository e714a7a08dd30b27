import type { ProgramSummary } from '@fuelmark/domain/programs';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconTile, ListCard, ListRow, Sheet, Stack } from '../../../components/ui';
import { formatProgramSize } from '../../../i18n/formatProgram';
import { OptionRow } from './OptionRow';

interface ProgramFieldProps {
  programs: readonly ProgramSummary[];
  value: ProgramSummary;
  onChange: (program: ProgramSummary) => void;
}

export function ProgramField({ programs, value, onChange }: ProgramFieldProps): ReactElement {
  const { t } = useTranslation('trainers');
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListCard>
        <ListRow
          title={value.name}
          subtitle={formatProgramSize(value.weeks)}
          leading={<IconTile icon="calendar" />}
          action={
            programs.length > 1 && (
              <Button
                variant="link"
                label={t('assign.change')}
                accessibilityLabel={t('client.changeProgram')}
                onPress={() => setIsOpen(true)}
              />
            )
          }
        />
      </ListCard>
      {isOpen && (
        <Sheet title={t('programs.saved')} onClose={() => setIsOpen(false)}>
          <Stack role="radiogroup" gap="none">
            {programs.map((program) => (
              <OptionRow
                key={program.id}
                role="radio"
                title={program.name}
                subtitle={formatProgramSize(program.weeks)}
                isSelected={program.id === value.id}
                onPress={() => {
                  onChange(program);
                  setIsOpen(false);
                }}
              />
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
