package record_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"wanza.et/server/api"
	"wanza.et/server/internal/apitest"
)

func listRecords(user *apitest.User, query string) api.PatientRecordPage {
	return apitest.Decode[api.PatientRecordPage](user.Get("/me/records?" + query))
}

func listRecordTypes(user *apitest.User) []api.RecordType {
	return lo.Map(listRecords(user, "").Items, func(record api.PatientRecord, _ int) api.RecordType { return record.Type })
}

// createHistory adds a prescription, a completed visit and a result, in that order and interval apart.
func createHistory(server *apitest.Server, client *apitest.User, patientID *uuid.UUID, interval time.Duration) apitest.Conversation {
	conversation := server.CreateConversation(client, api.BookingInput{
		PatientID: patientID, AttachmentUrls: &[]string{client.UploadPhoto(api.UploadPurposePrescription)},
	})
	server.AdvanceTime(interval)
	quotePath := apitest.FormatBookingPath(conversation.BookingID) + "/quote"
	conversation.Provider.Put(quotePath, map[string]string{"amount": "840000", "details": "Surgery", "validUntil": "2027-02-01"}).RequireStatus(http.StatusOK)
	client.Post(quotePath+"/confirm", api.QuoteConfirmation{Revision: 1}).RequireStatus(http.StatusOK)
	conversation.Provider.AdvanceBooking(conversation.BookingID, api.BookingStateInProgress, api.BookingStateCompleted)
	server.AdvanceTime(interval)
	conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())
	return conversation
}

func TestListRecords_MergesTypesNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation := createHistory(server, server.CreateUser(api.RoleClient), nil, time.Hour)

	actual := listRecordTypes(conversation.Client)

	assert.Equal(t, []api.RecordType{api.RecordTypeResult, api.RecordTypeVisit, api.RecordTypePrescription}, actual)
}

func TestListRecords_PagesSimultaneousRecordsWithoutLoss(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation := createHistory(server, server.CreateUser(api.RoleClient), nil, 0)

	page := listRecords(conversation.Client, "limit=1")
	require.NotNil(t, page.NextCursor)
	nextPage := listRecords(conversation.Client, "cursor="+*page.NextCursor)

	assert.Equal(t, listRecords(conversation.Client, "").Items, append(page.Items, nextPage.Items...))
}

func TestListRecords_PagesPastAnAmbulanceRequestWithoutAnOperator(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	createHistory(server, client, nil, 0)
	server.AdvanceTime(time.Hour)
	client.CreateBooking(api.BookingInput{
		Kind: api.BookingKindAmbulance, AttachmentUrls: &[]string{client.UploadPDF()},
		Pickup: &api.Place{Lat: apitest.DefaultPosition.Lat, Lng: apitest.DefaultPosition.Lng},
	})

	assert.NotNil(t, listRecords(client, "limit=1").NextCursor)
}

func TestListRecords_DescribesResult(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	message := conversation.Provider.SendMessage(conversation.BookingID, "", conversation.Provider.UploadPDF())

	expected := api.PatientRecord{
		ID: message.ID, Type: api.RecordTypeResult, BookingID: conversation.BookingID, Title: "Knee replacement",
		ProviderName: conversation.Provider.Name, Category: api.CategoryTourism, Attachments: message.Attachments, OccurredAt: message.CreatedAt,
	}
	assert.Equal(t, []api.PatientRecord{expected}, listRecords(conversation.Client, "").Items)
}

func TestListRecords_OmitsTextMessagesAndClientAttachments(t *testing.T) {
	t.Parallel()
	_, conversation := apitest.StartConversation(t)
	conversation.Provider.SendMessage(conversation.BookingID, "Send your passport")
	conversation.Client.SendMessage(conversation.BookingID, "", conversation.Client.UploadPDF())

	assert.Empty(t, listRecords(conversation.Client, "").Items)
}

func TestListRecords_SeparatesPatients(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.CreateUser(api.RoleClient)
	patientID, siblingID := client.CreateFamilyMember().ID, client.CreateFamilyMember().ID
	createHistory(server, client, &patientID, 0)

	assert.Len(t, listRecords(client, "patientId="+patientID.String()).Items, 3)
	assert.Empty(t, listRecords(client, "patientId="+siblingID.String()).Items)
	assert.Empty(t, listRecords(client, "").Items)
}

func TestListRecords_RefusesAnotherUsersFamilyMember(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	patientID := server.CreateUser(api.RoleClient).CreateFamilyMember().ID

	server.CreateUser(api.RoleClient).Get("/me/records?patientId="+patientID.String()).RequireError(http.StatusNotFound, "not_found")
}

func TestListRecords_OmitsBookingsThatCallerServed(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation := createHistory(server, server.CreateUser(api.RoleClient), nil, 0)

	assert.Empty(t, listRecords(conversation.Provider.User, "").Items)
}

func TestListRecords_KeepsOnlyTheFilesOfARemovedBooking(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	conversation := createHistory(server, server.CreateUser(api.RoleClient), nil, 0)

	conversation.Client.Delete(apitest.FormatBookingPath(conversation.BookingID)).RequireStatus(http.StatusNoContent)

	assert.Equal(t, []api.RecordType{api.RecordTypeResult, api.RecordTypePrescription}, listRecordTypes(conversation.Client))
}
