package upload_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"net/http"
	"os"
	"slices"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

const (
	gpsMapDatum = "WGS-84"
	// rotatedEXIF is a big-endian TIFF block with orientation 6 and a GPS directory.
	rotatedEXIF = "MM\x00*\x00\x00\x00\x08" + "\x00\x02" +
		"\x01\x12\x00\x03\x00\x00\x00\x01\x00\x06\x00\x00" +
		"\x88\x25\x00\x04\x00\x00\x00\x01\x00\x00\x00\x26" + "\x00\x00\x00\x00" +
		"\x00\x01" + "\x00\x12\x00\x02\x00\x00\x00\x07\x00\x00\x00\x38" + "\x00\x00\x00\x00" + gpsMapDatum + "\x00\x00"
	pngSignature = "\x89PNG\r\n\x1a\n"
)

// encodePhoto returns a black photo whose top left quarter is white.
func encodePhoto(t *testing.T, width, height int, format imaging.Format) []byte {
	t.Helper()
	photo := imaging.Paste(imaging.New(width, height, color.Black), imaging.New(width/2, height/2, color.White), image.Point{})
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, photo, format))
	return encoded.Bytes()
}

func encodeRotatedJPEG(t *testing.T) []byte {
	t.Helper()
	const payload = "Exif\x00\x00" + rotatedEXIF
	content := encodePhoto(t, 400, 300, imaging.JPEG)
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xFF, 0xE1}, uint16(len(payload)+2))
	return slices.Concat(content[:2], segmentHeader, []byte(payload), content[2:])
}

func encodePNGChunk(name, data string) []byte {
	chunk := append(binary.BigEndian.AppendUint32(nil, uint32(len(data))), name+data...)
	return binary.BigEndian.AppendUint32(chunk, crc32.ChecksumIEEE([]byte(name+data)))
}

// readWebP returns a transparent 40 x 30 image.
func readWebP(t *testing.T) []byte {
	t.Helper()
	content, err := os.ReadFile("testdata/transparent.webp")
	require.NoError(t, err)
	return content
}

func createClient(t *testing.T) *apitest.User {
	t.Helper()
	return apitest.NewServer(t).CreateUser(api.RoleClient)
}

// storeFile uploads content and returns what its download gives.
func storeFile(t *testing.T, purpose api.UploadPurpose, content []byte) []byte {
	t.Helper()
	client := createClient(t)
	download := client.Get(apitest.Decode[api.Upload](client.PostUpload(purpose, "file", content)).URL)
	download.RequireStatus(http.StatusOK)
	return download.Body
}

func storePhoto(t *testing.T, purpose api.UploadPurpose, content []byte) image.Image {
	t.Helper()
	photo, err := imaging.Decode(bytes.NewReader(storeFile(t, purpose, content)))
	require.NoError(t, err)
	return photo
}

func isWhite(pixel color.Color) bool {
	red, _, _, _ := pixel.RGBA()
	return red > 0xF000
}
