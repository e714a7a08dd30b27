import {
  type AdditiveContent,
  type AdditiveFormValues,
  EMPTY_SOURCE,
} from '@fuelmark/domain/moderation';
import { MAX_SOURCE_COUNT, REGULATORS } from '@fuelmark/domain/products';
import type { ReactElement } from 'react';
import { type Control, Controller, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Button,
  Columns,
  Divider,
  FormTextField,
  IconButton,
  Row,
  SegmentedControl,
  Stack,
  Text,
} from '../../../components/ui';
import { heights } from '../../../constants/theme';

interface FieldsProps {
  control: Control<AdditiveFormValues, unknown, AdditiveContent>;
}

export function AdditiveFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'additives' });
  return (
    <>
      <Columns isWide weights={[3, 2]} gap="md">
        <FormTextField control={control} name="name" label={t('name')} autoCorrect={false} />
        <FormTextField
          control={control}
          name="codes"
          label={t('codes')}
          placeholder={t('codesExample')}
          autoCorrect={false}
        />
      </Columns>
      <FormTextField
        control={control}
        name="note"
        label={t('note')}
        hint={t('noteHint')}
        multiline
        style={styles.shortText}
      />
      {(['aliases', 'exclusions'] as const).map((name) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={t(name)}
          hint={t(`${name}Hint`)}
          multiline
          autoCapitalize="none"
          autoCorrect={false}
          style={name === 'exclusions' && styles.shortText}
        />
      ))}
      <SourceFields control={control} />
    </>
  );
}

function SourceFields({ control }: FieldsProps): ReactElement {
  const { t } = useTranslation('admin', { keyPrefix: 'additives' });
  const { fields: sources, append, remove } = useFieldArray({ control, name: 'sources' });
  return (
    <>
      {sources.map(({ id }, index) => (
        <Stack key={id}>
          <Divider />
          <Row justify="space-between">
            <Text variant="cardTitle" role="heading">
              {t('source', { number: index + 1 })}
            </Text>
            <IconButton
              icon="trash-outline"
              variant="muted"
              label={t('removeSource', { number: index + 1 })}
              isDisabled={sources.length === 1}
              onPress={() => remove(index)}
            />
          </Row>
          <Controller
            control={control}
            name={`sources.${index}.body`}
            render={({ field }) => (
              <SegmentedControl
                options={REGULATORS}
                getLabel={(regulator) => regulator}
                value={field.value}
                onChange={field.onChange}
              />
            )}
          />
          {(['status', 'citation'] as const).map((name) => (
            <FormTextField
              key={name}
              control={control}
              name={`sources.${index}.${name}`}
              label={t(name)}
              placeholder={t(`${name}Example`)}
              multiline
              style={styles.shortText}
            />
          ))}
        </Stack>
      ))}
      {sources.length < MAX_SOURCE_COUNT && (
        <Button
          variant="secondary"
          size="small"
          icon="add"
          label={t('addSource')}
          onPress={() => append(EMPTY_SOURCE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ shortText: { minHeight: heights.input } });
