import {
  type CreateAddressRequest,
  createAddressRequestSchema,
} from '@holgabun/contracts/addresses/addresses';
import type { GeoPoint } from '@holgabun/contracts/addresses/geo';
import { type ReactNode, useState } from 'react';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { AddressDetailsStep } from './address-details-step';
import { AddressMapStep, type MapTarget } from './address-map-step';
import { AddressSearchStep } from './address-search-step';
import { type EditorStep, useEditorSteps } from './use-editor-steps';

interface AddressEditorProps {
  title: string;
  initialStep: EditorStep;
  initialValues: CreateAddressRequest;
  onSave: (request: CreateAddressRequest) => Promise<unknown>;
}

export function AddressEditor({
  title,
  initialStep,
  initialValues,
  onSave,
}: AddressEditorProps): ReactNode {
  const form = useZodForm({ schema: createAddressRequestSchema, defaultValues: initialValues });
  const { step, openStep, closeEditor } = useEditorSteps(initialStep, form.formState.isDirty);
  const [searchText, setSearchText] = useState('');
  const [mapTarget, setMapTarget] = useState<MapTarget>(initialValues);

  function openMap(target: MapTarget): void {
    setMapTarget(target);
    openStep('map');
  }

  function confirmPoint({ lat, lng }: GeoPoint): void {
    form.setValue('roadAddress', mapTarget.roadAddress, { shouldDirty: true });
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
    form.clearErrors();
    openStep('details');
  }

  const submitAddress = createSubmitHandler(form, async (request) => {
    await onSave(request);
    closeEditor();
  });

  switch (step) {
    case 'search':
      return (
        <AddressSearchStep text={searchText} onTextChange={setSearchText} onSelect={openMap} />
      );
    case 'map':
      return <AddressMapStep target={mapTarget} onConfirm={confirmPoint} />;
    case 'details':
      return (
        <AddressDetailsStep
          title={title}
          form={form}
          onOpenSearch={() => openStep('search')}
          onOpenMap={() => openMap(form.getValues())}
          onSubmit={submitAddress}
        />
      );
  }
}
