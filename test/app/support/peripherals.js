// The camera, the cache folder, the file picker and the share sheet, as their Expo modules present them.
import { createPermissionHook } from 'expo-modules-core';
import { useEffect, useEffectEvent } from 'react';

/** `answer` is what the user will say to the permission prompt. `view` holds the props of the camera that is on. */
export const camera = {};
/** By address: a file's bytes, or null for a folder. */
export const disk = new Map();
/** What reached the share sheet, as `{ uri, bytes, mimeType }`. */
export const shared = [];
/** `file` is the `{ name, content }` that the user will choose, or null if they will cancel. */
export const picker = {};

export function resetPeripherals() {
  Object.assign(camera, { status: 'undetermined', answer: 'granted', prompts: 0, view: null });
  disk.clear();
  disk.set('file:///cache', null);
  shared.length = 0;
  picker.file = null;
}

const permission = async () => ({
  status: camera.status,
  granted: camera.status === 'granted',
  canAskAgain: camera.status !== 'denied',
});

function prompt() {
  if (camera.status === 'undetermined') Object.assign(camera, { status: camera.answer, prompts: camera.prompts + 1 });
  return permission();
}

function CameraView(props) {
  useEffect(() => {
    camera.view = props;
    return () => void (camera.view = null);
  });
  const announceStart = useEffectEvent(() => props.onCameraReady());
  useEffect(() => void announceStart(), []);
  return null;
}

export const cameraModule = {
  CameraView,
  useCameraPermissions: createPermissionHook({ getMethod: permission, requestMethod: prompt }),
};

class Entry {
  constructor(parent, name) {
    Object.assign(this, { parent, uri: name ? `${parent.uri}/${name}` : parent });
  }
  get size() {
    return disk.get(this.uri).length;
  }
  async bytes() {
    return new Uint8Array(disk.get(this.uri));
  }
  get exists() {
    return disk.has(this.uri);
  }
  create() {
    if (this.exists || !disk.has(this.parent.uri)) throw new Error(`Unable to create ${this.uri}`);
    disk.set(this.uri, null);
  }
  write(content) {
    disk.set(this.uri, Buffer.from(content));
  }
  delete() {
    if (!this.exists) throw new Error(`Unable to delete ${this.uri}`);
    for (const uri of [...disk.keys()]) if (uri.startsWith(this.uri)) disk.delete(uri);
  }
}

export const fileSystemModule = { Directory: Entry, File: Entry, Paths: { cache: { uri: 'file:///cache' } } };

export const sharingModule = { shareAsync: async (uri, options) => void shared.push({ uri, bytes: disk.get(uri), ...options }) };

export const documentPickerModule = {
  async getDocumentAsync() {
    if (!picker.file) return { canceled: true, assets: null };
    const uri = `file:///cache/DocumentPicker/${picker.file.name}`;
    disk.set(uri, Buffer.from(picker.file.content));
    return { canceled: false, assets: [{ uri, name: picker.file.name }] };
  },
};
