const FILES = {
  '/document': ['the pdf', 'application/pdf'],
  '/photo': ['the photo', 'image/jpeg'],
  '/page-1': ['first page', 'image/png'],
  '/page-2': ['second page', 'image/jpeg'],
};

export const pdfCard = {
  id: 'pdf-card',
  documentUrl: '/document',
  documentType: 'application/pdf',
  pageUrls: ['/page-1', '/page-2'],
};

export const photoCard = {
  id: 'photo-card',
  documentUrl: '/photo',
  documentType: 'image/jpeg',
  pageUrls: ['/photo'],
};

export async function fetchBytes(path) {
  const [text, type] = FILES[path];
  return { bytes: new TextEncoder().encode(text), type };
}

export const dataUri = (path) => `data:${FILES[path][1]};base64,${btoa(FILES[path][0])}`;
