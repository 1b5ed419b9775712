// Package faulttest tests the whole server with several instances, crashes and failing dependencies.
// Each test stops only a process or proxy that it started. The tests need redis-server on the PATH.
package faulttest
