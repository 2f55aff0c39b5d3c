import boundariesAsset from '@holgabun/contracts/data/boundaries.generated.topojson';
import type { GeoPoint } from '@holgabun/contracts/addresses/geo';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import mapPageAsset from '../../../assets/map-page.generated.html';
import { addressKeys } from '../../api/addresses';
import { TRANSIENT_QUERY_OPTIONS } from '../../api/query-cache';
import { ErrorState } from '../../components/ui';
import { useDeviceServices } from '../../context/device-services-context';
import { useTheme } from '../../context/theme-context';
import { getLanguage } from '../../localization/i18n';
import type { WebViewHandle } from '../../services/device/web-view';
import { type MapCommand, mapEventSchema, type MapPin } from './map-messages';

interface PointPickerProps {
  /** Where the map opens. */
  point: GeoPoint;
  districtCodes: string[];
  onChange: (pin: MapPin) => void;
}

function sendCommand(webView: WebViewHandle | null, command: MapCommand): void {
  webView?.postMessage(JSON.stringify(command));
}

export function PointPicker({ point, districtCodes, onChange }: PointPickerProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { WebView, readAssetText } = useDeviceServices();
  const webViewRef = useRef<WebViewHandle>(null);
  // The page loads again if the system ends its process.
  const [loadCount, setLoadCount] = useState(0);
  // Both files are assets and not modules, which keeps them out of the Hermes bundle.
  const assetsQuery = useQuery({
    ...TRANSIENT_QUERY_OPTIONS,
    queryKey: addressKeys.mapAssets,
    queryFn: () => Promise.all([readAssetText(mapPageAsset), readAssetText(boundariesAsset)]),
    staleTime: Infinity,
  });
  const [html, topologyJson = ''] = assetsQuery.data ?? [];

  useEffect(() => {
    if (loadCount > 0) {
      const labels = {
        zoomInLabel: t('addresses.map.zoomIn'),
        zoomOutLabel: t('addresses.map.zoomOut'),
      };
      const appearance = { colors, language: getLanguage(), districtCodes, ...labels };
      sendCommand(webViewRef.current, { type: 'appearance', appearance });
    }
  }, [colors, districtCodes, loadCount, t]);

  function handleMessage(json: string): void {
    const event = mapEventSchema.parse(JSON.parse(json));
    if (event.type === 'pin') {
      onChange(event.pin);
    } else {
      sendCommand(webViewRef.current, { type: 'load', topologyJson, point });
      setLoadCount((count) => count + 1);
    }
  }

  if (assetsQuery.error) {
    return <ErrorState error={assetsQuery.error} onRetry={assetsQuery.refetch} />;
  }
  return (
    <View className="flex-1">
      {html !== undefined && (
        <WebView
          ref={webViewRef}
          source={{ html }}
          accessibilityLabel={t('addresses.map.label')}
          onMessage={({ nativeEvent }) => handleMessage(nativeEvent.data)}
          style={{ backgroundColor: colors.background }}
        />
      )}
      {loadCount === 0 && (
        <View className="absolute inset-0 items-center justify-center bg-background">
          <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.primary} />
        </View>
      )}
    </View>
  );
}
