import { getPickupDateRange } from '@holgabun/contracts/common/pickup-dates';
import type { NamedEntry } from '@holgabun/contracts/disposal-plans/proposals';
import { MAX_LINE_QTY } from '@holgabun/contracts/orders/order-rules';
import { memo, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddressField } from '../../../components/addresses/address-field';
import { getItemIcon } from '../../../components/item-icons';
import {
  FormDateField,
  ListGroup,
  QuantityStepper,
  RowIcon,
  Section,
  StepHeading,
  Text,
} from '../../../components/ui';
import { useServerNow } from '../../../hooks/use-server-now';
import { showErrorToast } from '../../../services/feedback';
import { getLocalName } from '../plan-text';
import { addEntry, removeEntry, updateItem } from './draft-items';
import type { DraftItem, PlanForm } from './plan-draft';
import { RoomGrid } from './room-grid';
import { LIST_LIMITS, TypedListField } from './typed-list-field';

/** The form copies its items on each change, so the props are single values. */
interface ListedItemRowProps extends Pick<DraftItem, 'name' | 'englishName' | 'qty'> {
  form: PlanForm;
  itemKey: string;
}

const ListedItemRow = memo(function ListedItemRow(props: ListedItemRowProps): ReactNode {
  const localName = getLocalName(props);
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1 py-2 pl-4 pr-2">
      <RowIcon icon={getItemIcon(props.name)} size="small" />
      <Text variant="label" className="shrink grow">
        {localName}
      </Text>
      <QuantityStepper
        label={localName}
        value={props.qty}
        min={0}
        max={MAX_LINE_QTY}
        onChange={(qty) => updateItem(props.form, props.itemKey, { qty })}
      />
    </View>
  );
});

/** Memoized, so that a tap in the grid renders no date card. */
const DeadlineField = memo(function DeadlineField({ form }: { form: PlanForm }): ReactNode {
  const { t } = useTranslation();
  const { minDate, maxDate } = getPickupDateRange(useServerNow());
  return (
    <FormDateField
      control={form.control}
      name="deadlineDate"
      label={t('plans.deadline')}
      minimumDate={minDate}
      maximumDate={maxDate}
    />
  );
});

export function ListStep({ form, items }: { form: PlanForm; items: DraftItem[] }): ReactNode {
  const { t } = useTranslation();

  const checkEntry = useCallback(
    (entry: NamedEntry, isChecked: boolean) => {
      if (!isChecked) {
        removeEntry(form, entry.entryId);
      } else if (!addEntry(form, entry, 1)) {
        showErrorToast(t('plans.list.limit', LIST_LIMITS));
      }
    },
    [form, t],
  );

  return (
    <>
      <StepHeading title={t('plans.list.title')} description={t('plans.list.description')} />
      <AddressField control={form.control} name="addressId" label={t('plans.address')} />
      <DeadlineField form={form} />
      <TypedListField form={form} />
      <RoomGrid items={items} onCheck={checkEntry} />
      {items.length > 0 && (
        <Section title={t('plans.list.listed')} description={t('plans.list.listedHint')}>
          <ListGroup>
            {items.map(({ key, name, englishName, qty }) => (
              <ListedItemRow
                key={key}
                form={form}
                itemKey={key}
                name={name}
                englishName={englishName}
                qty={qty}
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
