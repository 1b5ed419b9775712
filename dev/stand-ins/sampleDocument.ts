const sampleDocumentSvg = `<svg xmlns="http://www.w3.org/2000/svg" width="600" height="800">
  <rect width="600" height="800" fill="#b9a88f"/>
  <rect x="50" y="50" width="500" height="700" fill="#fbf8f1"/>
  <rect x="100" y="110" width="260" height="28" fill="#3d5a5c"/>
  <path d="M100 220h400M100 280h400M100 340h320M100 400h400M100 460h240" stroke="#b8c0bf" stroke-width="14"/>
  <circle cx="420" cy="620" r="66" fill="none" stroke="#5b6fb5" stroke-width="8"/>
  <path d="M100 660c40-80 50 30 80-20s30 30 90-10" fill="none" stroke="#33477f" stroke-width="5"/>
</svg>`;

/** A drawn page that stands in for a photographed license or prescription. */
export const sampleDocumentUri = `data:image/svg+xml,${encodeURIComponent(sampleDocumentSvg)}`;
