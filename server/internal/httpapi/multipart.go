package httpapi

import (
	"errors"
	"fmt"
	"io"
	"mime/multipart"
	"net/http"
	"net/url"

	"wanza.et/server/internal/apperror"
)

const (
	maxFileBytes = 10 * bytesPerMegabyte
	// maxMultipartBytes leaves room for the boundaries and the other fields.
	maxMultipartBytes = maxFileBytes + 64<<10
)

var errFileTooLarge = apperror.New(apperror.KindTooLarge, "file_too_large", "file must be at most 10 MB")

// uploadForm is a multipart body with one part named file.
type uploadForm struct {
	fileName string
	content  []byte
	fields   url.Values
}

func readUploadForm(reader *multipart.Reader) (uploadForm, error) {
	form, err := reader.ReadForm(maxMultipartBytes)
	if _, isTooLarge := errors.AsType[*http.MaxBytesError](err); isTooLarge {
		return uploadForm{}, errFileTooLarge
	}
	if err != nil {
		return uploadForm{}, apperror.Invalid("invalid_request", "body", "body is not a valid multipart form: %v", err)
	}
	if err := checkStorableValues(form.Value); err != nil {
		return uploadForm{}, err
	}
	if len(form.File["file"]) == 0 {
		return uploadForm{}, apperror.Required("file")
	}
	header := form.File["file"][0]
	if !isStorableText(header.Filename) {
		return uploadForm{}, newInvalidTextError("filename")
	}
	if header.Size > maxFileBytes {
		return uploadForm{}, errFileTooLarge
	}
	file, err := header.Open()
	if err != nil {
		return uploadForm{}, fmt.Errorf("open form file: %w", err)
	}
	defer file.Close()
	content, err := io.ReadAll(file)
	return uploadForm{fileName: header.Filename, content: content, fields: form.Value}, err
}
