// Blob URLs stand in for file URIs. Their content is kept here because `fetch` cannot read one while offline.
const fileByUrl = new Map<string, File>();

export function createFileUrl(content: Blob, fileName: string): string {
    const file = new File([content], fileName, { type: content.type });
    const url = URL.createObjectURL(file);
    fileByUrl.set(url, file);
    return url;
}

export function getFile(url: string): File {
    const file = fileByUrl.get(url);
    if (!file) {
        throw new Error(`No file exists at ${url}`);
    }
    return file;
}

export function deleteFileUrl(url: string): void {
    fileByUrl.delete(url);
}
