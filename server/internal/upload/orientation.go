package upload

import (
	"bytes"
	"encoding/binary"
	"image"

	"github.com/disintegration/imaging"
)

const (
	exifPrefix      = "Exif\x00\x00"
	orientationTag  = 0x0112
	tiffHeaderBytes = 8
	tiffEntryBytes  = 12
)

var (
	byteOrderByTIFFMagic   = map[string]binary.ByteOrder{"II*\x00": binary.LittleEndian, "MM\x00*": binary.BigEndian}
	transformByOrientation = map[uint16]func(image.Image) *image.NRGBA{
		2: imaging.FlipH, 3: imaging.Rotate180, 4: imaging.FlipV,
		5: imaging.Transpose, 6: imaging.Rotate270, 7: imaging.Transverse, 8: imaging.Rotate90,
	}
)

// applyOrientation turns decoded upright. imaging.AutoOrientation would ignore PNG, WebP, and a JPEG whose XMP
// segment precedes its EXIF segment.
func applyOrientation(decoded image.Image, photo storedFile) image.Image {
	if transform, exists := transformByOrientation[readOrientation(findEXIF(photo))]; exists {
		return transform(decoded)
	}
	return decoded
}

// findEXIF returns photo's bytes from the TIFF header of its EXIF block on, or none.
func findEXIF(photo storedFile) []byte {
	switch photo.contentType {
	case typePNG:
		_, tiff, _ := bytes.Cut(photo.content, []byte("eXIf"))
		return tiff
	case typeWebP:
		const chunkSizeBytes = 4
		_, chunk, _ := bytes.Cut(photo.content, []byte("EXIF"))
		return bytes.TrimPrefix(chunk[min(len(chunk), chunkSizeBytes):], []byte(exifPrefix))
	default:
		_, tiff, _ := bytes.Cut(photo.content, []byte(exifPrefix))
		return tiff
	}
}

// readOrientation returns the orientation in tiff's first directory, or 0 when it is missing or malformed.
func readOrientation(tiff []byte) uint16 {
	if len(tiff) < tiffHeaderBytes {
		return 0
	}
	order, isTIFF := byteOrderByTIFFMagic[string(tiff[:4])]
	if !isTIFF || int64(order.Uint32(tiff[4:]))+2 > int64(len(tiff)) {
		return 0
	}
	directory := tiff[order.Uint32(tiff[4:]):]
	entryCount, entries := int(order.Uint16(directory)), directory[2:]
	for index := range min(entryCount, len(entries)/tiffEntryBytes) {
		if entry := entries[index*tiffEntryBytes:]; order.Uint16(entry) == orientationTag {
			return order.Uint16(entry[8:])
		}
	}
	return 0
}
