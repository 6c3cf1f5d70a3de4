import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { ComponentType, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export type CameraPermission = 'granted' | 'denied' | 'undetermined';

export interface ViewfinderProps {
  isTorchOn: boolean;
  /** Called many times a second for as long as a code is in view. */
  onRead: (text: string) => void;
}

export interface Scanner {
  /** Fills its parent. Codes are decoded on the phone, and no frame is kept. */
  Viewfinder: ComponentType<ViewfinderProps>;
  checkPermission: () => Promise<CameraPermission>;
  askPermission: () => Promise<CameraPermission>;
  openSettings: () => Promise<void>;
}

function Viewfinder({ isTorchOn, onRead }: ViewfinderProps): ReactNode {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onRead(data)}
    />
  );
}

function statusOf(response: PermissionResponse): CameraPermission {
  return response.status;
}

export const phoneScanner: Scanner = {
  Viewfinder,
  checkPermission: () => Camera.getCameraPermissionsAsync().then(statusOf),
  askPermission: () => Camera.requestCameraPermissionsAsync().then(statusOf),
  openSettings,
};
