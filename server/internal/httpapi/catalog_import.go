package httpapi

import (
	"cmp"
	"context"
	"encoding/json"
	"mime/multipart"
	"strconv"

	"wanza.et/server/api"
	"wanza.et/server/internal/apperror"
	"wanza.et/server/internal/auth"
	"wanza.et/server/internal/catalog"
)

func (h *Handler) ImportCatalog(ctx context.Context, request api.ImportCatalogRequestObject) (api.ImportCatalogResponseObject, error) {
	input, err := readImportInput(request.Body)
	if err != nil {
		return nil, err
	}
	result, err := h.Catalog.Import(ctx, auth.FromContext(ctx), input)
	return api.ImportCatalog200JSONResponse(result), err
}

func (h *Handler) ExportCatalog(ctx context.Context, _ api.ExportCatalogRequestObject) (api.ExportCatalogResponseObject, error) {
	workbook, err := h.Catalog.Export(ctx, auth.FromContext(ctx))
	return api.ExportCatalog200ApplicationVndOpenxmlformatsOfficedocumentSpreadsheetmlSheetResponse{Body: workbook}, err
}

func readImportInput(body *multipart.Reader) (catalog.ImportInput, error) {
	form, err := readUploadForm(body)
	if err != nil {
		return catalog.ImportInput{}, err
	}
	input := catalog.ImportInput{Content: form.content}
	if input.IsDryRun, err = strconv.ParseBool(cmp.Or(form.fields.Get("dryRun"), "false")); err != nil {
		return input, apperror.Invalid("invalid_request", "dryRun", "dryRun must be true or false")
	}
	if err := json.Unmarshal([]byte(cmp.Or(form.fields.Get("columnMapping"), "null")), &input.ColumnMapping); err != nil {
		return input, apperror.Invalid("invalid_request", "columnMapping", "columnMapping must be a ColumnMapping as JSON")
	}
	return input, nil
}
