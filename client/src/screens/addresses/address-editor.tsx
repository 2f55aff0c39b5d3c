import {
  type CreateAddressRequest,
  createAddressRequestSchema,
} from '@holgabun/contracts/addresses/addresses';
import type { GeoSearchResult } from '@holgabun/contracts/addresses/geo';
import { joinWords } from '@holgabun/contracts/addresses/street-address';
import { type ReactNode, useState } from 'react';
import { searchAddresses } from '../../api/addresses';
import { getErrorMessage } from '../../api/api-error';
import { createSubmitHandler, useZodForm } from '../../hooks/use-zod-form';
import { showErrorToast } from '../../services/feedback';
import { AddressAreaStep } from './address-area-step';
import { AddressDetailsStep } from './address-details-step';
import {
  type AddressLocation,
  isPinOutdated,
  locateInNeighborhood,
  moveBuildingNameToUnit,
} from './address-location';
import { AddressMapStep } from './address-map-step';
import { AddressSearchStep } from './address-search-step';
import { type EditorStep, useEditorSteps } from './use-editor-steps';

interface AddressEditorProps {
  title: string;
  initialStep: EditorStep;
  initialValues: CreateAddressRequest;
  onSave: (request: CreateAddressRequest) => Promise<unknown>;
}

/** Returns the search result for `addressText`, unless it may be in several districts or in none. */
async function findUnambiguousResult(addressText: string): Promise<GeoSearchResult | undefined> {
  const results = (await searchAddresses(addressText)).filter(({ kind }) => kind !== 'similar');
  const districtCount = new Set(results.map((result) => result.districtCode)).size;
  return districtCount === 1 ? results[0] : undefined;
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
  const [areaText, setAreaText] = useState('');
  const [mapTarget, setMapTarget] = useState<AddressLocation>(initialValues);
  // The text for which the form's point was chosen. The user can edit the text afterwards.
  const [pinnedText, setPinnedText] = useState(initialValues.roadAddress);

  function openMap(target: AddressLocation): void {
    setMapTarget(target);
    openStep('map');
  }

  function openAreaList(addressText: string): void {
    setAreaText(addressText);
    openStep('area');
  }

  function applyLocation(location: AddressLocation): void {
    const { roadAddress, unitDetail, lat, lng } = moveBuildingNameToUnit(location);
    form.setValue('roadAddress', roadAddress, { shouldDirty: true });
    form.setValue('lat', lat, { shouldDirty: true });
    form.setValue('lng', lng, { shouldDirty: true });
    if (unitDetail) {
      form.setValue('unitDetail', unitDetail, { shouldDirty: true });
    }
    form.clearErrors();
    setPinnedText(roadAddress);
    openStep('details');
  }

  function selectResult(result: GeoSearchResult): void {
    if (result.needsNeighborhood) {
      openAreaList(joinWords(result.roadAddress, result.unitDetail));
    } else if (result.kind === 'building') {
      openMap(result);
    } else {
      applyLocation(result);
    }
  }

  async function openMapAtTypedAddress(): Promise<void> {
    const values = form.getValues();
    if (!isPinOutdated(pinnedText, values.roadAddress)) {
      return openMap(values);
    }
    const result = await findUnambiguousResult(values.roadAddress);
    return result
      ? openMap({
          ...values,
          lat: result.lat,
          lng: result.lng,
          isApproximate: result.isApproximate,
        })
      : openAreaList(values.roadAddress);
  }

  const submitAddress = createSubmitHandler(form, async (request) => {
    let { lat, lng } = request;
    if (isPinOutdated(pinnedText, request.roadAddress)) {
      const result = await findUnambiguousResult(request.roadAddress);
      if (!result || result.needsNeighborhood) {
        return openAreaList(request.roadAddress);
      }
      ({ lat, lng } = result);
    }
    await onSave({ ...request, lat, lng });
    closeEditor();
  });

  switch (step) {
    case 'search':
      return (
        <AddressSearchStep
          text={searchText}
          onTextChange={setSearchText}
          onSelect={selectResult}
          onOpenAreaList={() => openAreaList(searchText)}
        />
      );
    case 'area':
      return (
        <AddressAreaStep
          addressText={areaText}
          onSelect={(neighborhood) => applyLocation(locateInNeighborhood(areaText, neighborhood))}
        />
      );
    case 'map':
      return (
        <AddressMapStep
          target={mapTarget}
          onConfirm={(point) => applyLocation({ ...mapTarget, ...point })}
        />
      );
    case 'details':
      return (
        <AddressDetailsStep
          title={title}
          form={form}
          onOpenSearch={() => openStep('search')}
          onOpenMap={() =>
            openMapAtTypedAddress().catch((error) => showErrorToast(getErrorMessage(error)))
          }
          onSubmit={submitAddress}
        />
      );
  }
}
