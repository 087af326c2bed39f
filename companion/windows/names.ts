/** What Windows calls the adapter, the service, the filters and our folder in Program Files. */
export const PRODUCT = 'Towline';

/** Fixed, so that Windows keeps one network profile for the adapter and not one for each run. */
export const ADAPTER_GUID = '6F1D3C52-8B47-4E09-A7D6-47800C11E5A3';

/** The program always runs as a bundle, so these name the bundle and not this source file. */
export const PROGRAM_FILE = import.meta.filename;
export const PROGRAM_FOLDER = import.meta.dirname;
