package upload_test

import (
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func postPDF(client *apitest.Client) *apitest.Response {
	return client.PostUpload(api.UploadPurposeAttachment, "result.pdf", []byte(apitest.PDFContent))
}

func createRateLimitedClient(server *apitest.Server) *apitest.Client {
	client := server.CreateUser(api.RoleClient).Client
	for range 60 {
		client.UploadPDF()
	}
	return client
}

func TestUpload_RefusesUnknownPurpose(t *testing.T) {
	t.Parallel()
	createClient(t).PostUpload("avatar", "result.pdf", []byte(apitest.PDFContent)).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestUpload_NormalizesFileName(t *testing.T) {
	t.Parallel()

	response := createClient(t).PostUpload(api.UploadPurposeAttachment, "result?.jpg", []byte(apitest.PDFContent))

	assert.Equal(t, "result.pdf", apitest.Decode[api.Upload](response).FileName)
}

func TestUpload_ConcurrentRetriesStoreOneFile(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient).WithHeader("Idempotency-Key", "upload-attempt-1")

	var requests sync.WaitGroup
	for range 6 {
		requests.Go(func() { assert.Equal(t, http.StatusCreated, postPDF(client).Status) })
	}
	requests.Wait()

	assert.Equal(t, 1, server.CountUploadFiles())
}

func TestUpload_IsRateLimitedPerUser(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	postPDF(createRateLimitedClient(server)).RequireError(http.StatusTooManyRequests, "rate_limited")
	postPDF(server.CreateUser(api.RoleClient).Client).RequireStatus(http.StatusCreated)
}

func TestUpload_RateLimitEndsAfter10Minutes(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := createRateLimitedClient(server)

	server.AdvanceTime(10 * time.Minute)

	postPDF(client).RequireStatus(http.StatusCreated)
}

func TestUpload_RateLimitCountsRefusedFiles(t *testing.T) {
	t.Parallel()
	client := createClient(t).Client
	for range 60 {
		client.PostUpload(api.UploadPurposeAttachment, "photo.png", []byte(pngSignature)).RequireError(http.StatusBadRequest, "damaged_image")
	}

	postPDF(client).RequireError(http.StatusTooManyRequests, "rate_limited")
}

func TestUpload_RateLimitHoldsForConcurrentRequests(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient).Client

	var requests sync.WaitGroup
	for range 80 {
		requests.Go(func() { postPDF(client) })
	}
	requests.Wait()

	assert.Equal(t, 60, server.CountUploadFiles())
}
