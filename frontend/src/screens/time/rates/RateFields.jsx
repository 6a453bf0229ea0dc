import { MAX_TIER_COUNT, MAX_WORK_TYPE_COUNT } from '@rovedesk/backend/domain/commands/rates.js';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, Column, IconButton, ListRow, Row, RowGroup, TextField } from '../../../components';
import { NameSheet } from './NameSheet';

function AddButton({ label, existingNames, maxCount, onAdd }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        variant="text"
        icon="add"
        label={label}
        disabled={existingNames.length >= maxCount}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title={label}
          existingNames={existingNames}
          onAdd={onAdd}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function NameRow({ name, icon, canRemove, onRemove }) {
  const { t } = useTranslation();
  const removeButton = (
    <IconButton
      variant="plain"
      icon="trash-outline"
      label={t('time.rates.remove', { name })}
      onPress={onRemove}
      style={styles.remove}
    />
  );
  return <ListRow icon={icon} label={name} trailing={canRemove && removeButton} />;
}

/** The tiers, and the work types with one rate for each tier. */
export function RateFields({ form }) {
  const { t } = useTranslation();
  const tiers = useWatch({ control: form.control, name: 'tiers' });
  const workTypes = useFieldArray({ control: form.control, name: 'workTypes' });

  function setTiers(nextTiers) {
    const nextWorkTypes = form.getValues('workTypes').map(({ name, rates }) => ({
      name,
      rates: nextTiers.map((tier) => rates[tiers.indexOf(tier)] ?? ''),
    }));
    form.setValue('tiers', nextTiers, { shouldDirty: true });
    workTypes.replace(nextWorkTypes);
  }

  const addTierButton = (
    <AddButton
      label={t('time.rates.addTier')}
      existingNames={tiers}
      maxCount={MAX_TIER_COUNT}
      onAdd={(name) => setTiers([...tiers, name])}
    />
  );
  const addWorkTypeButton = (
    <AddButton
      label={t('time.rates.addWorkType')}
      existingNames={workTypes.fields.map(({ name }) => name)}
      maxCount={MAX_WORK_TYPE_COUNT}
      onAdd={(name) => workTypes.append({ name, rates: tiers.map(() => '') })}
    />
  );

  return (
    <>
      <RowGroup title={t('time.rates.tiers')} action={addTierButton}>
        {tiers.map((tier) => (
          <NameRow
            key={tier}
            icon="ribbon-outline"
            name={tier}
            canRemove={tiers.length > 1}
            onRemove={() => setTiers(tiers.filter((other) => other !== tier))}
          />
        ))}
      </RowGroup>
      <RowGroup title={t('time.rates.workTypes')} action={addWorkTypeButton} footer={t('time.rates.hint')}>
        {workTypes.fields.map(({ id, name }, index) => (
          <Column key={id} role="group" aria-label={name}>
            <NameRow
              icon="construct-outline"
              name={name}
              canRemove={workTypes.fields.length > 1}
              onRemove={() => workTypes.remove(index)}
            />
            <Row wrap gap={12} align="flex-start" style={styles.rates}>
              {tiers.map((tier, tierIndex) => (
                <View key={tier} style={styles.rate}>
                  <TextField
                    type="decimal"
                    form={form}
                    name={`workTypes.${index}.rates.${tierIndex}`}
                    label={tier}
                    placeholder={t('time.rates.noRate')}
                  />
                </View>
              ))}
            </Row>
          </Column>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  remove: { marginVertical: -4, marginRight: -8 },
  rates: { paddingHorizontal: 14, paddingBottom: 14 },
  rate: { flexBasis: 130, flexGrow: 1 },
});
