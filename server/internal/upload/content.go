package upload

import (
	"bytes"
	"cmp"
	"context"
	"fmt"
	"image"
	"image/color"
	"strings"

	"github.com/disintegration/imaging"
	"github.com/gabriel-vasile/mimetype"
	_ "golang.org/x/image/webp" // Registers the WebP decoder.
	"golang.org/x/sync/semaphore"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
)

const (
	typeJPEG = "image/jpeg"
	typePNG  = "image/png"
	typeWebP = "image/webp"
	typePDF  = "application/pdf"

	maxPixelCount        = 50_000_000
	maxConcurrentDecodes = 4
	jpegQuality          = 82
	// Lists load many profile photos over weak networks, and draw none larger than 100 dp.
	maxProfileSidePixels = 320
)

// decodedPixels bounds the process's memory: at most maxPixelCount pixels are decoded at a time.
var decodedPixels = semaphore.NewWeighted(maxPixelCount)

var errDamagedImage = apperror.Invalid("damaged_image", "file", "file is a truncated or corrupt image")

type storedFile struct {
	contentType string
	content     []byte
}

// normalizeContent detects the type from content, and returns a PDF unchanged and a photo re-encoded.
func normalizeContent(ctx context.Context, content []byte, purpose api.UploadPurpose) (storedFile, error) {
	if len(content) == 0 {
		return storedFile{}, apperror.Invalid("empty_upload", "file", "file is empty")
	}
	detected := mimetype.Detect(content)
	switch {
	case detected.Is(typePDF) && purpose != api.UploadPurposeProfile:
		return storedFile{contentType: typePDF, content: content}, nil
	case mimetype.EqualsAny(detected.String(), typeJPEG, typePNG, typeWebP):
		return normalizePhoto(ctx, storedFile{contentType: detected.String(), content: content}, purpose)
	default:
		format := cmp.Or(strings.ToUpper(strings.TrimPrefix(detected.Extension(), ".")), detected.String())
		return storedFile{}, apperror.New(apperror.KindUnsupportedMedia, "unsupported_format",
			"file must be JPEG, PNG, WebP or, except for a profile photo, PDF; got %s", format).WithDetail("format", format)
	}
}

// normalizePhoto turns photo upright. Encoding it again drops EXIF and all other metadata.
func normalizePhoto(ctx context.Context, photo storedFile, purpose api.UploadPurpose) (storedFile, error) {
	header, _, err := image.DecodeConfig(bytes.NewReader(photo.content))
	pixelCount := int64(header.Width) * int64(header.Height)
	if err != nil || pixelCount == 0 {
		return storedFile{}, errDamagedImage
	}
	if pixelCount > maxPixelCount {
		return storedFile{}, apperror.New(apperror.KindTooLarge, "image_too_large",
			"file must have at most 50 megapixels, got %d x %d", header.Width, header.Height)
	}
	weight := max(pixelCount, maxPixelCount/maxConcurrentDecodes)
	if err := decodedPixels.Acquire(ctx, weight); err != nil {
		return storedFile{}, err
	}
	defer decodedPixels.Release(weight)

	decoded, err := imaging.Decode(bytes.NewReader(photo.content))
	if err != nil {
		return storedFile{}, errDamagedImage
	}
	decoded = applyOrientation(decoded, photo)
	if purpose == api.UploadPurposeProfile {
		return encodeJPEG(imaging.Fit(decoded, maxProfileSidePixels, maxProfileSidePixels, imaging.CatmullRom))
	}
	if photo.contentType == typePNG {
		return encodePhoto(decoded, imaging.PNG, typePNG)
	}
	return encodeJPEG(decoded)
}

// encodeJPEG puts a transparent photo on white, since JPEG would show black.
func encodeJPEG(photo image.Image) (storedFile, error) {
	if source, ok := photo.(interface{ Opaque() bool }); !ok || !source.Opaque() {
		background := imaging.New(photo.Bounds().Dx(), photo.Bounds().Dy(), color.White)
		photo = imaging.Overlay(background, photo, image.Point{}, 1)
	}
	return encodePhoto(photo, imaging.JPEG, typeJPEG)
}

func encodePhoto(photo image.Image, format imaging.Format, contentType string) (storedFile, error) {
	var encoded bytes.Buffer
	if err := imaging.Encode(&encoded, photo, format, imaging.JPEGQuality(jpegQuality)); err != nil {
		return storedFile{}, fmt.Errorf("encode %s: %w", contentType, err)
	}
	return storedFile{contentType: contentType, content: encoded.Bytes()}, nil
}
