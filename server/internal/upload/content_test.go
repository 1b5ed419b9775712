package upload_test

import (
	"encoding/binary"
	"image"
	"net/http"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func TestUpload_StoresRotatedJPEGUpright(t *testing.T) {
	t.Parallel()
	photo := storePhoto(t, api.UploadPurposePrescription, encodeRotatedJPEG(t))

	assert.Equal(t, image.Pt(300, 400), photo.Bounds().Size())
	assert.True(t, isWhite(photo.At(290, 10)), "a clockwise rotation moves the white quarter to the top right")
}

func TestUpload_StoresRotatedPNGUpright(t *testing.T) {
	t.Parallel()
	const headerEndOffset = 33
	content := slices.Insert(encodePhoto(t, 40, 30, imaging.PNG), headerEndOffset, encodePNGChunk("eXIf", rotatedEXIF)...)

	assert.Equal(t, image.Pt(30, 40), storePhoto(t, api.UploadPurposeAttachment, content).Bounds().Size())
}

func TestUpload_StoresRotatedWebPUpright(t *testing.T) {
	t.Parallel()
	chunkHeader := binary.LittleEndian.AppendUint32([]byte("EXIF"), uint32(len(rotatedEXIF)))
	content := slices.Concat(readWebP(t), chunkHeader, []byte(rotatedEXIF))
	binary.LittleEndian.PutUint32(content[4:], uint32(len(content)-8))

	assert.Equal(t, image.Pt(30, 40), storePhoto(t, api.UploadPurposeAttachment, content).Bounds().Size())
}

func TestUpload_RemovesGPSTags(t *testing.T) {
	t.Parallel()
	assert.NotContains(t, string(storeFile(t, api.UploadPurposePrescription, encodeRotatedJPEG(t))), gpsMapDatum)
}

func TestUpload_PutsTransparentWebPOnWhite(t *testing.T) {
	t.Parallel()
	assert.True(t, isWhite(storePhoto(t, api.UploadPurposeAttachment, readWebP(t)).At(0, 0)))
}

func TestUpload_ReducesProfilePhoto(t *testing.T) {
	t.Parallel()
	photo := storePhoto(t, api.UploadPurposeProfile, encodePhoto(t, 800, 600, imaging.PNG))

	assert.Equal(t, image.Pt(320, 240), photo.Bounds().Size())
}

func TestUpload_KeepsPDFUnchanged(t *testing.T) {
	t.Parallel()
	assert.Equal(t, apitest.PDFContent, string(storeFile(t, api.UploadPurposeAttachment, []byte(apitest.PDFContent))))
}

func TestUpload_DetectsTypeFromContent(t *testing.T) {
	t.Parallel()
	response := createClient(t).PostUpload(api.UploadPurposeAttachment, "result.jpg", []byte(apitest.PDFContent))

	assert.Equal(t, "application/pdf", apitest.Decode[api.Upload](response).ContentType)
}

func TestUpload_NamesUnsupportedFormat(t *testing.T) {
	t.Parallel()
	client := createClient(t)
	contentByFormat := map[string]string{
		"HEIC": "\x00\x00\x00\x18ftypheic\x00\x00\x00\x00mif1heic",
		"GIF":  "GIF89a\x01\x00\x01\x00",
		"SVG":  `<svg xmlns="http://www.w3.org/2000/svg"></svg>`,
	}
	for expectedFormat, content := range contentByFormat {
		response := client.PostUpload(api.UploadPurposePrescription, "photo.jpg", []byte(content))

		assert.Contains(t, response.RequireError(http.StatusUnsupportedMediaType, "unsupported_format").Message, "got "+expectedFormat)
	}
}

func TestUpload_RefusesPDFAsProfilePhoto(t *testing.T) {
	t.Parallel()
	createClient(t).PostUpload(api.UploadPurposeProfile, "logo.pdf", []byte(apitest.PDFContent)).
		RequireError(http.StatusUnsupportedMediaType, "unsupported_format")
}

func TestUpload_RefusesOver50MegapixelsFromHeaderAlone(t *testing.T) {
	t.Parallel()
	const size10000By5001 = "\x00\x00\x27\x10\x00\x00\x13\x89"
	content := append([]byte(pngSignature), encodePNGChunk("IHDR", size10000By5001+"\x08\x02\x00\x00\x00")...)

	createClient(t).PostUpload(api.UploadPurposeAttachment, "scan.png", content).
		RequireError(http.StatusRequestEntityTooLarge, "image_too_large")
}

func TestUpload_RefusesOver10MB(t *testing.T) {
	t.Parallel()
	content := append([]byte(apitest.PDFContent), make([]byte, 10<<20)...)

	createClient(t).PostUpload(api.UploadPurposeAttachment, "scan.pdf", content).
		RequireError(http.StatusRequestEntityTooLarge, "file_too_large")
}

func TestUpload_RefusesTruncatedPhoto(t *testing.T) {
	t.Parallel()
	content := encodePhoto(t, 400, 300, imaging.JPEG)

	createClient(t).PostUpload(api.UploadPurposeAttachment, "photo.jpg", content[:len(content)/2]).
		RequireError(http.StatusBadRequest, "damaged_image")
}

func TestUpload_RefusesEmptyFile(t *testing.T) {
	t.Parallel()
	createClient(t).PostUpload(api.UploadPurposeAttachment, "photo.jpg", nil).RequireError(http.StatusBadRequest, "empty_upload")
}
